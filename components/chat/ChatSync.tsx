export function ChatSync() {
  return null;
}
