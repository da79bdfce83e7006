export type InTurn = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

/** Tasks with one name run one after another. */
export function createTurns(): InTurn {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (lastInLine.get(name) ?? Promise.resolve()).then(task);
    const leave = (): unknown => lastInLine.get(name) === ended && lastInLine.delete(name);
    const ended: Promise<unknown> = result.then(leave, leave);
    lastInLine.set(name, ended);
    return result;
  };
}
