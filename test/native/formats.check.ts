import { snapshotSchema } from '../../src/types/snapshot';
import { tickSchema } from '../../src/types/tick';
import { textOf } from './generated';

const daySchema = snapshotSchema.shape.days.element;
const swift = textOf('targets/_shared/Snapshot.swift') + textOf('targets/_shared/Tick.swift');

function propertiesOf(struct) {
  const [body] = swift.match(new RegExp(`^struct ${struct}:.*?^}`, 'ms'));
  return body.match(/(?<=^ {2}(let|var) )\w+/gm);
}

it.each([
  ['Snapshot', snapshotSchema],
  ['SnapshotDay', daySchema],
  ['SnapshotTask', daySchema.shape.tasks.element],
  ['Tick', tickSchema],
])("gives Swift's %s the fields of its schema", (struct, schema) => {
  expect(propertiesOf(struct)).toEqual(Object.keys(schema.shape));
});
