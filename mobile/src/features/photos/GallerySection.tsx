export function GallerySection(): null {
  return null;
}
