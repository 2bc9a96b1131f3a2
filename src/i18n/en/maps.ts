export const maps = {
  dropMap: 'Use it without its map',
};
