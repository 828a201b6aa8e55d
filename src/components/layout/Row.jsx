import { Column } from './Column';

/** A horizontal Column whose children are centred vertically. */
export function Row({ align = 'center', wrap, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...props} />;
}
