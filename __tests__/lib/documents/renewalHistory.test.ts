import { listOtherVersions } from '../../../src/lib/documents/renewalHistory';
import { buildDocument } from '../../support/builders';

it('lists the later and earlier versions, newest first', () => {
  const first = buildDocument();
  const second = buildDocument({ predecessorId: first.id });
  const third = buildDocument({ predecessorId: second.id });
  const fourth = buildDocument({ predecessorId: third.id });

  const versions = listOtherVersions([third, first, buildDocument(), fourth, second], second);

  expect(versions).toEqual([fourth, third, first]);
});

it('ignores a deleted predecessor', () => {
  const document = buildDocument({ predecessorId: 'deleted-record' });

  expect(listOtherVersions([document], document)).toEqual([]);
});

it('lists each document of a cycle once', () => {
  const first = buildDocument({ predecessorId: 'second' });
  const second = buildDocument({ id: 'second', predecessorId: first.id });

  expect(listOtherVersions([first, second], first)).toEqual([second]);
});
