export default {
  notConfigured: 'Esta universidad no usa inicio de sesión único. Entra con tu correo.',
  providerFailed: 'No pudimos completar el acceso con {{school}}. Inténtalo de nuevo o entra con un código por correo.',
  expired: 'Este inicio de sesión caducó. Empieza de nuevo.',
  noAddress: 'Tu universidad no compartió un correo confirmado',
  wrongDomain: '{{school}} solo puede identificarte con un correo de {{domains}}',
};
