export interface Point {
  x: number;
  y: number;
}

/** `angle` is in degrees, clockwise from the top of a circle around the origin. */
export function getPointOnCircle(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the SVG path of a clockwise arc of less than 180 degrees. */
export function createArcPath(radius: number, startAngle: number, endAngle: number): string {
  const start = getPointOnCircle(radius, startAngle);
  const end = getPointOnCircle(radius, endAngle);
  return `M ${start.x} ${start.y} A ${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}
