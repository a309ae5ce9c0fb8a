import {act, fireEvent, screen} from '@testing-library/react-native';
import {moderationErrors} from '#contract/moderation/errors';
import {approveCase, claimCase, getCase, getQueue} from '#contract/moderation/queue';
import type {CaseView, QueueItem} from '#contract/moderation/views';
import {refuse, serve} from '../../../test/support/api';
import {restoreClock} from '../../../test/support/clock';
import {meOf, ownProfileOf, photo} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';
import {endSession} from '../../services/session';

const openedAt = '2027-03-01T10:00:00.000Z';
const NAMES = ['Ola', 'Taken', 'Ewa'];

function itemOf(name: string): QueueItem {
  const plain = {urgent: false, isEdit: false, reportReasons: [], claimedByOther: false};
  return {...plain, id: name, kind: 'profile', userId: name, displayName: name, openedAt};
}

function caseOf(name: string): CaseView {
  const profile = ownProfileOf({displayName: name});
  const record = {verified: false, photos: [], signals: [], timesReported: 0, history: []};
  return {
    id: name,
    openedAt,
    member: {
      ...record,
      userId: name,
      displayName: name,
      city: null,
      age: 30,
      photo: null,
      standing: 'unapproved',
      joinedAt: openedAt,
      profile,
    },
    details: {
      kind: 'profile',
      submitted: profile,
      approved: null,
      photos: [],
      earlierBirthDates: [],
      notes: [],
    },
  };
}

beforeEach(() => {
  const counts = {profile: 3, verification: 0, report: 0, public_report: 0, appeal: 0, signal: 0};
  serve(getQueue, {items: NAMES.map(itemOf), nextCursor: null, counts, oldestOpenedAt: openedAt});
  serve(getCase, ({url}) => caseOf(url.split('/').at(-1)!));
  serve(claimCase, ({url}) =>
    url.includes('Taken') ? refuse(moderationErrors.claimed) : {claimedUntil: openedAt},
  );
});

const approveButton = () => screen.findByRole('button', {name: 'Approve'});
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openItem(index: number) {
  await renderApp({me: meOf({role: 'moderator', profile: null})});
  const items = await screen.findAllByTestId('queue-item');
  jest.useFakeTimers();
  await fireEvent.press(items[index]!);
  await screen.findByRole('button', {name: 'Suspend'});
}

async function approveAfterAGlance() {
  await pass(1_000);
  await fireEvent.press(await approveButton());
  await pass(0);
}

describe('the desk', () => {
  // Inside the block, so that it runs before the shared clean-up, which waits for a frame.
  afterEach(restoreClock);

  test('a double tap does not approve the next item unseen', async () => {
    const approvals = serve(approveCase, undefined);
    await openItem(0);
    await approveAfterAGlance();
    await screen.findByRole('heading', {name: 'Ewa'});
    expect(await approveButton()).toBeDisabled();

    await approveAfterAGlance();
    expect(approvals.map(({url}) => url.split('/').at(-2))).toEqual(['Ola', 'Ewa']);
  });

  function serveWithPhoto(kind: 'profile' | 'signal', reviewStatus: 'approved' | 'rejected') {
    const {member, details, ...view} = caseOf('Ola');
    const photos = [{...photo, reviewStatus, rejectReason: null}];
    serve(getCase, ({url}) =>
      url.endsWith('Ola')
        ? ({...view, member: {...member, photos}, details: {...details, kind, photos}} as CaseView)
        : caseOf('Ewa'),
    );
  }
  const button = (name: string) => screen.getByRole('button', {name});
  async function failPhoto() {
    const frame = button('Enlarge photo 1');
    await fireEvent(frame.queryAll(({type}) => type === 'ExpoImage')[0]!, 'error');
    await pass(1_000);
  }

  test.each([
    ['profile', 'Approve', false],
    ['signal', 'No breach', true],
  ] as const)(
    'a %s whose photo is lost can be decided knowingly, but nothing unseen is published',
    async (kind, clearing, mayClear) => {
      serveWithPhoto(kind, 'approved');
      await openItem(0);
      await failPhoto();
      expect(button('Suspend')).toBeDisabled();

      await fireEvent.press(button('Load again'));
      await failPhoto();
      expect(button('Suspend')).toBeDisabled();
      await fireEvent.press(button('Decide without it'));
      await pass(0);
      expect(button('Suspend')).toBeDisabled();
      await pass(1_000);
      expect(button('Suspend')).toBeEnabled();
      expect(screen.queryByRole('button', {name: clearing, disabled: false}) !== null).toBe(
        mayClear,
      );
    },
  );

  test('a lost photo that was rejected earlier does not hold up an edit', async () => {
    serveWithPhoto('profile', 'rejected');
    await openItem(0);
    await failPhoto();
    expect(await approveButton()).toBeEnabled();
  });

  test('lookalike photos are compared whole, whatever their owners cropped', async () => {
    const view = caseOf('Ola');
    view.member!.photos = [{...photo, reviewStatus: 'approved', rejectReason: null}];
    view.member!.signals = [
      {kind: 'similar_photo', photoId: photo.id, otherUserId: 'Ewa', otherPhoto: photo},
    ];
    serve(getCase, view);
    await openItem(0);

    const pair = button('Open the account with a match for photo 1');
    const shown = pair
      .queryAll(({type}) => type === 'ExpoImage')
      .map(({props}) => JSON.stringify(props.source));
    expect(shown).toEqual([expect.stringContaining(photo.url), expect.stringContaining(photo.url)]);
  });

  test('a note outlives an expired session, with the item that it is about', async () => {
    async function openNote(index: number) {
      await openItem(index);
      await pass(1_000);
      await fireEvent.press(screen.getByRole('button', {name: 'Reject'}));
      return screen.findByLabelText(/^Words for the member/);
    }
    async function expire() {
      await act(() => endSession('expired'));
      await screen.unmount();
      await pass(1_000);
      await restoreClock();
    }
    await fireEvent.changeText(await openNote(0), 'Use your second photo');
    await expire();
    expect(await openNote(2)).toHaveDisplayValue('');
    await expire();
    expect(await openNote(0)).toHaveDisplayValue('Use your second photo');
  });

  test('an item stays locked, and says so, only until the colleague lets go', async () => {
    const locked = () => screen.queryByText('Another moderator is working on this item.');
    await openItem(1);
    await pass(6_000);
    expect(locked()).toBeOnTheScreen();
    expect(await approveButton()).toBeDisabled();

    serve(claimCase, {claimedUntil: openedAt});
    await pass(6_000);
    expect(locked()).toBeNull();
    expect(await approveButton()).toBeEnabled();
  });

  test('the desk passes over an item that a colleague took meanwhile, and keeps one whose approval failed', async () => {
    const approvals = serve(approveCase, refuse(moderationErrors.claimed));
    await openItem(0);
    await approveAfterAGlance();
    expect(await screen.findByRole('heading', {name: 'Ewa'})).toBeOnTheScreen();
    expect(approvals.map(({url}) => url)).toEqual(['/api/moderation/queue/Ola/approve']);

    expect(
      await screen.findByText('Another moderator had taken this item over.'),
    ).toBeOnTheScreen();
    await fireEvent.press(await screen.findByRole('button', {name: 'Open again'}));
    expect(await screen.findByRole('heading', {name: 'Ola'})).toBeOnTheScreen();
  });
});
