export const LARGEST_PAGE = 100;
