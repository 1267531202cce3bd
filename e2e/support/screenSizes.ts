export const REGULAR_SCREEN = { width: 390, height: 844 };
export const SMALL_SCREEN = { width: 320, height: 568 };
