export default {
  private: 'Este jugador mantiene su tarjeta privada',
};
