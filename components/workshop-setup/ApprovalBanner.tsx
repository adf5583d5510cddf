export function ApprovalBanner() {
  return null;
}
