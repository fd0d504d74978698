import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spaces } from '../tokens';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { SurfaceCard } from './SurfaceCard';

/** A card of a few rows with dividers. Use `VirtualList` when the row count has no bound. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <SurfaceCard style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spaces.xs } });
