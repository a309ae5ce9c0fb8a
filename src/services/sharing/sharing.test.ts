import {Share} from 'react-native';
import {shareLink} from '.';

test('the link travels inside the message, and closing the sheet is not sharing', async () => {
  const share = jest.spyOn(Share, 'share');
  const link = {url: 'https://example.test/d/1', message: 'My date'};

  share.mockResolvedValueOnce({action: Share.sharedAction, activityType: undefined});
  expect(await shareLink(link)).toBe('shared');
  expect(share).toHaveBeenCalledWith({message: 'My date\nhttps://example.test/d/1'});

  share.mockResolvedValueOnce({action: Share.dismissedAction, activityType: undefined});
  expect(await shareLink(link)).toBe('cancelled');
});
