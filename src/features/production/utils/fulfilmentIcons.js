export const fulfilmentIcons = {
  pickup: 'business-outline',
  delivery: 'bicycle-outline',
};
