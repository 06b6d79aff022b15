/** Rendered above the tab bar on every tab. */
export default function ActiveVisitBar() {
  return null;
}
