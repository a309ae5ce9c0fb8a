interface DeliberateBreak {
  /** The release whose clients break. */
  release: string;
  /** Matches the lines that `openApi.test.ts` prints for it, if it changes a schema. */
  change?: RegExp;
  /** What members gain, and what a client must do instead. */
  reason: string;
  /** Brings the answers that the release saved into line with the change. */
  amend?(answers): void;
}

export const DELIBERATE_BREAKS: DeliberateBreak[] = [
  {
    release: '0.1.0',
    change:
      /PUT \/introductions\/\{userId\}\/answer|GET \/introductions.*\.(answer|mutual) is gone/,
    reason:
      'An introduction is answered like any other member, so a yes is no longer lost at midnight. ' +
      'Use PUT /likes/{userId}, PUT /passes/{userId} and GET /matches. The export has `likesAndPasses`.',
    amend(answers) {
      const data = answers['/api/me/export']['data.json'];
      const matches = data.introductions.filter(({mutual}) => mutual);
      data.likesAndPasses = matches.map(({memberId}) => ({userId: memberId, kind: 'like'}));
      data.introductions = data.introductions.map(({day, memberId}) => ({day, memberId}));
    },
  },
  {
    release: '0.1.0',
    reason:
      'Discover leaves out whom the caller has answered, and anyone resting. ' +
      'GET /discover/answered lists the first, and POST /search finds both.',
    amend(answers) {
      const wroteTo = ({id, partner}) =>
        answers[`/api/conversations/${id}/messages`].items.some(
          ({senderId}) => senderId !== partner.userId,
        );
      const answered = [
        ...answers['/api/conversations'].items.filter(wroteTo).map(({partner}) => partner),
        ...answers['/api/me/export']['data.json'].likesAndPasses,
      ].map(({userId}) => userId);
      const discover = answers['/api/discover'];
      discover.items = discover.items.filter(({userId}) => !answered.includes(userId));
    },
  },
];
