import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

const Content = createContext<ReactNode>(null);

/** Draws the children where `frame` has its `FramedContent`. A memoised frame is not redrawn when they change. */
export const Framed = ({ frame, children }: { frame: ReactElement; children: ReactNode }): ReactElement => (
  <Content value={children}>{frame}</Content>
);

export const FramedContent = (): ReactNode => useContext(Content);
