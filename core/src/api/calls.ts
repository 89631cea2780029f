import {z} from 'zod';
import {idSchema, instantSchema} from './common';
import {personSchema} from './people';

export const callsProblems = {
  already_in_call: 409,
} as const;

export const RING_SECONDS = 45;

const callStateSchema = z.enum(['ringing', 'active', 'ended', 'missed', 'declined']);
export type CallState = z.infer<typeof callStateSchema>;

export function isLiveCall({state}: {state: CallState}): boolean {
  return state === 'ringing' || state === 'active';
}

/** One party's view of a call. */
export const callSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  callerId: z.string(),
  calleeId: z.string(),
  peer: personSchema.pick({id: true, displayName: true, photoUrl: true}),
  roomUrl: z.string().describe("This party's own address for the room. It dies with the call."),
  state: callStateSchema,
  busy: z.boolean().describe('It was missed because the callee was on another call'),
  startedAt: instantSchema.nullable().describe('When it was answered'),
  endedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Call = z.infer<typeof callSchema>;

export const placeCallSchema = z.object({conversationId: idSchema});
export const currentCallSchema = z.object({call: callSchema.nullable()});

/** The `details` of a call's entry in the conversation. */
export const callEntrySchema = z.object({
  state: z.enum(['ended', 'missed', 'declined']),
  busy: z.boolean(),
  seconds: z.int(),
});
export type CallEntry = z.infer<typeof callEntrySchema>;

const sdpTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .regex(/^[\r\n -~]*$/, 'must be printable ASCII');

/**
 * All that one side has to tell the other. Each revision replaces the one before, so signals may
 * be lost, repeated or reordered.
 */
const callSignalSchema = z.object({
  revision: z.int().positive(),
  attempt: z.int().positive().describe('The caller starts a new one to reconnect'),
  sdp: sdpTextSchema(20_000),
  candidates: z.array(sdpTextSchema(400)).max(40),
  camera: z.boolean(),
});
export type CallSignal = z.infer<typeof callSignalSchema>;

export function laterSignal(
  first: CallSignal | null,
  second: CallSignal | null,
): CallSignal | null {
  return (second?.revision ?? 0) > (first?.revision ?? 0) ? second : first;
}

const iceSettingsSchema = z.object({
  iceServers: z.array(
    z.object({urls: z.array(z.string()), username: z.string(), credential: z.string()}),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type IceSettings = z.infer<typeof iceSettingsSchema>;

export const callSyncRequestSchema = z.object({
  signal: callSignalSchema.optional(),
  knownRevision: z.int().default(0).describe("Of the peer's signal, which is then not sent again"),
});
export type CallSyncRequest = z.infer<typeof callSyncRequestSchema>;

export const callSyncSchema = z.object({
  call: callSchema,
  ice: iceSettingsSchema.nullable().describe('Only for the two devices that are on an active call'),
  peerSignal: callSignalSchema.nullable(),
});
export type CallSync = z.infer<typeof callSyncSchema>;

/** What the app tells the room page, whole, each time that any of it changes. */
export interface RoomOrders {
  offers: boolean;
  muted: boolean;
  camera: boolean;
  ice: IceSettings;
  peerSignal: CallSignal | null;
}

/** What the room page tells the app. */
export type RoomReport =
  | {type: 'ready' | 'connected' | 'reconnecting' | 'failed' | 'no_microphone' | 'no_camera'}
  | {type: 'signal'; signal: CallSignal};

export interface CallsEvents {
  'call:ring': Call;
  'call:state': Call;
  'call:signal': {callId: string; signal: CallSignal};
}
