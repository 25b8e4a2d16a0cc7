export const MEDIA_KINDS = ["avatar", "menuPhoto"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MAX_PICKED_IMAGE_BYTES = 5 * 1024 * 1024;
export const MAX_STORED_IMAGE_BYTES = 500_000;
export const MAX_STORED_IMAGE_SIDE_PX = 1080;
