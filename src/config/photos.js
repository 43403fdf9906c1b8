/** By source of the `photoPicker` service. */
export const PHOTO_DENIAL_TITLES = {
  camera: 'Camera access is off',
  library: 'Photo library access is off',
};
