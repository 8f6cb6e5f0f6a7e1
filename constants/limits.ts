export const ROW_LIMITS = {
  strings: 500,
  photos: 200,
  inverters: 100,
  moduleSpecs: 100,
  customItems: 100,
} as const;

/** Maximum character counts. `note` also applies to dictated readings. */
export const TEXT_LIMITS = { line: 200, note: 2_000, remarks: 20_000 } as const;

export const PHOTO_LONG_EDGE_PX = 2048;
export const THUMBNAIL_LONG_EDGE_PX = 256;
export const LOGO_LONG_EDGE_PX = 512;
