import { conversationEndpoints } from '@hereabouts/contracts';
import { expect, type Member, type MemberPhone, type Phone } from '../support';
import { openChat } from './chat';
import { press } from './controls';

export const callScreen = ({ page }: Phone) =>
  page.getByRole('dialog', { name: 'Call', exact: true });

export const callEntries = ({ page }: Phone) => page.getByTestId('call-entry');

export const toggle = (phone: Phone, name: string) =>
  callScreen(phone).getByRole('switch', { name }).click();

/** Leaves the phone in its direct chat with `other`, where nothing is unread. */
export async function openChatWith(phone: MemberPhone, other: Member) {
  const body = { userIds: [phone.member.id] };
  const { id } = await other.call(conversationEndpoints.create, { body });
  await other.socket.say(id, 'Ring me when you get to the gate');
  await openChat(phone.page, other.me.displayName ?? '');
  return id;
}

export async function connect(caller: Phone, callee: Phone, kind: 'Voice call' | 'Video call') {
  await press(caller.page, kind);
  await press(callee.page, 'Accept');
  for (const phone of [caller, callee])
    await expect(callScreen(phone).getByRole('timer')).toBeVisible();
}

/** A retrying assertion on what calls hold of the phone. */
export function expectHardware({ page }: Phone) {
  return expect.poll(() =>
    page.evaluate(() => {
      const { tracks, ringing, route, notice } = window.phone.device.calls.probe;
      const open = tracks.filter(track => track.readyState === 'live').map(track => track.kind);
      return { open, ringing, route, notice: notice?.kind };
    })
  );
}

export const expectAllReleased = (phone: Phone) =>
  expectHardware(phone).toEqual({ open: [], ringing: false });

/** What has arrived over the phone's connection, and by which kind of route. */
export function reception({ page }: Phone) {
  return page.evaluate(async () => {
    const report = await (window.phone.device.calls.probe.peer as RTCPeerConnection).getStats();
    const stats = [...report.values()];
    const inbound = (kind: string) =>
      stats.find(one => one.type === 'inbound-rtp' && one.kind === kind);
    const transport = stats.find(one => one.type === 'transport');
    const pair = report.get(transport.selectedCandidatePairId);
    return {
      audioBytes: inbound('audio')?.bytesReceived ?? 0,
      audioEnergy: inbound('audio')?.totalAudioEnergy ?? 0,
      audioSeconds: inbound('audio')?.totalSamplesDuration ?? 0,
      frames: inbound('video')?.framesDecoded ?? 0,
      route: [pair?.localCandidateId, pair?.remoteCandidateId].map(
        id => report.get(id)?.candidateType
      ),
      iceName: transport.iceLocalUsernameFragment,
    };
  });
}

type Measure = 'audioBytes' | 'audioEnergy' | 'frames';

export async function expectArriving(phone: Phone, ...measures: Measure[]) {
  const before = await reception(phone);
  for (const measure of measures) {
    const gain = async () => (await reception(phone))[measure] - before[measure];
    await expect.poll(gain, measure).toBeGreaterThan(0.001);
  }
}

/** Over more than a second of received audio, in which Chromium's fake microphone would beep. */
export async function expectStopped(phone: Phone, ...measures: Measure[]) {
  await expect(async () => {
    const before = await reception(phone);
    const seconds = async () => (await reception(phone)).audioSeconds - before.audioSeconds;
    await expect.poll(seconds, { intervals: [200] }).toBeGreaterThan(1.2);
    const after = await reception(phone);
    for (const measure of measures) expect(after[measure], measure).toBeCloseTo(before[measure], 4);
  }).toPass({ timeout: 30_000 });
}
