export default {
  addressTaken: 'Este correo ya tiene una cuenta. Inicia sesión o restablece la contraseña.',
  wrongPassword: 'El correo o la contraseña no son correctos',
  wrongCurrentPassword: 'Esa no es tu contraseña actual',
  wrongCode: 'El código es incorrecto o ha caducado',
  codeSubject: 'Tu código de Pinnie',
  codeBody:
    'Tu código de Pinnie es {{code}}\n\nSirve una sola vez, durante {{minutes}} minutos. Si no lo pediste, puedes ignorar este mensaje.',
};
