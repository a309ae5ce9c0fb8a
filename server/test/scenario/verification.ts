import {drawPose, getVerification, sendSelfie} from '#contract/verification/endpoints';
import {picture, selfieSent} from '../support/moderation.ts';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [
    sample(getVerification),
    sample(drawPose, async stage => ({as: await stage.partner(), body: {faceOnly: true}})),
    sample(sendSelfie, async stage => {
      const partner = await stage.partner();
      const {id} = (await partner.call(drawPose, {body: {}})) as {id: string};
      return {as: partner, params: {id}, file: await picture(1).toBuffer()};
    }),
  ],

  async live({hero}) {
    await selfieSent(hero);
  },
};
