/** Returns the title as the user's file names it. */
export function formatSourceName(t, { name, year }) {
  if (!name) {
    return t("group.untitled");
  }
  return year ? t("group.nameWithYear", { name, year }) : name;
}

/** Returns where the group's rows are in the user's file. */
export function formatLocation(t, { fileName, rowNumber, rowCount }) {
  const rows = t("group.rows", { count: rowCount, rowNumber, otherCount: rowCount - 1 });
  return fileName ? t("group.inFile", { rows, fileName }) : rows;
}
