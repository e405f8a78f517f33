const SELECT_SHAPES = `
  SELECT polyline FROM shapes WHERE copy_id = ?1 AND shape_index IN (SELECT value FROM json_each(?2))`;

/** Returns the distinct encoded polylines of `patterns`. */
export async function queryShapes(timetable, patterns) {
  const shapeIndexes = JSON.stringify(patterns.map((pattern) => pattern.shapeIndex));
  const rows = await timetable.database.query(SELECT_SHAPES, [timetable.copyId, shapeIndexes]);
  return rows.map((row) => row.polyline);
}
