export default {
  wrongDomain: 'Para unirte a {{school}} necesitas un correo de {{domains}}',
  proveAddress: 'Primero confirma tu correo con un código',
  lastAdmin: 'Eres el único administrador. Nombra a otro antes de irte.',
};
