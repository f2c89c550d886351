export default {
  note: 'Elige tu universidad y entra en su propia página. Pinnie nunca ve esa contraseña.',
  noSchools: 'Ninguna universidad con ese nombre usa su propio acceso. Puedes entrar con tu correo.',
  useEmail: 'Usar mi correo',
  finishing: 'Iniciando tu sesión',
  failed: 'No has iniciado sesión',
  tryAgain: 'Intentar de nuevo',
  denied: 'El acceso se canceló o tu universidad no lo permitió.',
  notStartedHere: 'Este acceso ya terminó o no se inició en este dispositivo.',
};
