import {isLiveCall, type Call} from '@amps/core';

/** How the audio link stands, as the room page last reported. */
export type Link = 'connecting' | 'connected' | 'reconnecting' | 'failed';

export type CallStatus = Link | 'ringing' | 'incoming' | 'ended' | 'noAnswer' | 'busy' | 'declined';

const stage = (call: Call): number => (call.state === 'ringing' ? 0 : isLiveCall(call) ? 1 : 2);

/** Replies and events can cross, and a call only moves forward. */
export function laterCall(known: Call | null, heard: Call): Call {
  return known && stage(known) > stage(heard) ? known : heard;
}

export function statusOf(call: Call, outgoing: boolean, link: Link): CallStatus {
  if (link === 'failed') return link;
  switch (call.state) {
    case 'ringing':
      return outgoing ? 'ringing' : 'incoming';
    case 'active':
      return link;
    case 'missed':
      return call.busy ? 'busy' : 'noAnswer';
    default:
      return call.state;
  }
}

/** 75 seconds is 1:15, and 3,675 is 1:01:15. */
export function durationText(seconds: number): string {
  const two = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const start = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${two(minutes % 60)}`;
  return `${start}:${two(seconds % 60)}`;
}
