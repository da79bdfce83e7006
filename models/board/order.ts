interface Ordered {
  id: string;
  createdAt: number;
  position?: number | null;
}

const positionOf = ({ position, createdAt }: Ordered): number => position ?? createdAt;

/** Companies, or the locations of one parent, in the order that the planner gave them. */
export const inLaneOrder = <Row extends Ordered>(rows: readonly Row[]): Row[] =>
  [...rows].sort((a, b) => positionOf(a) - positionOf(b));
