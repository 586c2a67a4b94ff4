/** Runs pieces of work one at a time, in the order given. One that fails holds up no other. */
export function createTurns() {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  };
}
