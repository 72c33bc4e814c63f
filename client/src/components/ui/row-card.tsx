import { Children, type ReactNode } from "react";
import { Card } from "./card";
import { Divider } from "./divider";

/** A card of rows that have their own padding, with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card padded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
