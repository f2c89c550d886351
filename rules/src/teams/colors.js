/** The colors a pinnie comes in. The app's theme gives each its value. */
export const PINNIE_COLORS = ['yellow', 'blue', 'purple', 'green', 'orange', 'pink', 'teal', 'red', 'lime', 'white'];
