export function ReportedPostsSection(): null {
  return null;
}
