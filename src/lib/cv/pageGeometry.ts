/** A4, in points of 1/72 inch. */
export const PAGE_WIDTH_POINTS = 595;
export const PAGE_HEIGHT_POINTS = 842;

/** iOS reads the margin from the print options, and Android from the `@page` rule. */
export const PAGE_MARGIN_POINTS = 36;
