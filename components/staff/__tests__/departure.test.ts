import { describeDeparture } from '../departure';

const owner = { id: '1', displayName: 'Ravi', isOwner: true, joinedAt: '2027-01-01T00:00:00Z' };
const colleague = {
  id: '2',
  displayName: 'Siti',
  isOwner: false,
  joinedAt: '2027-01-02T00:00:00Z',
};

test('a departing owner is told who succeeds them', () => {
  expect(describeDeparture(owner, [owner, colleague])).toContain('Siti becomes the owner');
});

test('a departing colleague is not told of a change of owner', () => {
  expect(describeDeparture(colleague, [owner, colleague])).not.toContain('owner');
});

test('the last user is warned that the workshop is unlisted', () => {
  expect(describeDeparture(owner, [owner])).toContain('unlisted');
});
