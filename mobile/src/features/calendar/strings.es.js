export default {
  title: 'Pinnie en tu calendario',
  body: 'Tus partidos, clases y eventos de clubes, con cambios y cancelaciones. Quien tenga el enlace puede verlo.',
  subscribe: 'Suscribirme',
  copy: 'Copiar enlace',
  copied: 'Enlace copiado. En tu calendario, añade un calendario desde una URL.',
  reset: 'Cambiar enlace',
  resetTitle: '¿Cambiar el enlace de tu calendario?',
  resetBody: 'Los calendarios con el enlace anterior dejarán de actualizarse. Vuelve a suscribirte con el nuevo.',
  resetDone: 'El enlace anterior ya no funciona',
};
