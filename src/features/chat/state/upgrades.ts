import {createNextState} from '@reduxjs/toolkit';
import {messageContent} from '#contract/chat/content';
import type {ThreadsState} from './threadsSlice';

/** Release 0.1.0 kept a message's content in its flat fields. */
export function withContents(kept: ThreadsState | null): ThreadsState | null {
  return createNextState(kept, state => {
    for (const {messages, conversation} of Object.values(state?.byPartner ?? {})) {
      for (const message of messages.concat(conversation?.lastMessage ?? [])) {
        message.content = messageContent.parse(message);
      }
    }
  });
}
