export function ExpiryBanner() {
  return null;
}
