/** A4 at 96 px per inch is 794 × 1123 px. WebKit adds blank pages unless the box is shorter. */
export const PAGE_WIDTH_PX = 794;
export const PAGE_HEIGHT_PX = 1110;
export const SIDE_MARGIN_PX = 48;
export const CONTENT_TOP_PX = 112;
export const CONTENT_WIDTH_PX = PAGE_WIDTH_PX - 2 * SIDE_MARGIN_PX;
export const CONTENT_HEIGHT_PX = 944;

/** Two columns side by side, as for signatures and photos. */
export const COLUMN_GAP_PX = 24;
export const HALF_WIDTH_PX = (CONTENT_WIDTH_PX - COLUMN_GAP_PX) / 2;
