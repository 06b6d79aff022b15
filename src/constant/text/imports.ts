export const imports = {
  open: 'Import',
  openFromEmpty: 'Import from a spreadsheet',
};
