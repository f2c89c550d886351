export default {
  zeroAdjustment: 'Enter points to add, or a negative number to take away',
  missingHeader: 'The file needs a header row with a Name column. Type and Color columns are optional.',
  ambiguousHeader: 'Line {{line}} has two columns that could hold the group’s name. Rename or remove one.',
  missingName: 'The name is empty',
  nameTooLong: 'The name is longer than {{max}} characters',
  unknownKind: '“{{value}}” is not a type. Use Fraternity, Sorority, Residence hall or Other.',
  unknownColor:
    '“{{value}}” is not one of the colors: yellow, blue, purple, green, orange, pink, teal, red, lime or white.',
  duplicateName: 'This group is already on line {{line}}',
};
