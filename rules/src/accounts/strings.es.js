export default {
  passwordTooLong: 'Usa una contraseña más corta, de unos 70 caracteres como máximo',
  chooseEmail: 'Elige sí o no',
  formerPlayer: 'Exjugador',
};
