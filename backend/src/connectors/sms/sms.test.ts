import smpp from 'smpp';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {startSmsCentre} from '../../../test/code-servers';
import {smppSender, type SmppSettings} from '.';

const AMA = '+233241234567';
const until = (check: () => void) => vi.waitFor(check, {timeout: 20_000});

async function setUp(settings: Partial<SmppSettings> = {}) {
  const centre = await startSmsCentre();
  const sender = smppSender({url: centre.url, senderId: 'Amps', ...settings});
  onTestFinished(async () => {
    await centre.stop();
    await sender.close();
  });
  return {centre, sender};
}

describe('the SMPP sender', () => {
  it('binds once for many texts, and addresses them internationally', async () => {
    const {centre, sender} = await setUp();
    await Promise.all(['a', 'b', 'c'].map(text => sender.send(AMA, text)));

    expect(centre.count('bind_transmitter')).toBe(1);
    expect(centre.messages.map(({text}) => text)).toEqual(['a', 'b', 'c']);
    expect(centre.messages[0]!.pdu).toMatchObject({
      destination_addr: '233241234567',
      dest_addr_ton: 1,
      dest_addr_npi: 1,
    });
  });

  it.each([
    ['Amps', 'Amps', 5],
    ['20880', '20880', 3],
    ['+233200000000', '233200000000', 1],
  ])('sends from %s', async (senderId, source_addr, source_addr_ton) => {
    const {centre, sender} = await setUp({senderId});
    await sender.send(AMA, 'hello');
    expect(centre.messages[0]!.pdu).toMatchObject({source_addr, source_addr_ton});
  });

  it.each([
    ['Ne le donnez à personne, même @ Amps', 8],
    ['Ne le donnez à personne @ Amps é_', 0],
    ['Ọlá ₦5', 8],
  ])('carries "%s" unchanged', async (text, coding) => {
    const {centre, sender} = await setUp();
    await sender.send(AMA, text);
    expect(centre.messages[0]).toMatchObject({text, pdu: {data_coding: coding}});
  });

  it('refuses a text that would be billed as two', async () => {
    const {centre, sender} = await setUp();
    for (const text of ['a'.repeat(161), 'ê'.repeat(71), '€'.repeat(81)]) {
      await expect(sender.send(AMA, text)).rejects.toThrow('one SMS');
    }
    await sender.send(AMA, 'a'.repeat(160));
    expect(centre.messages).toHaveLength(1);
  });

  it('names a refused bind', async () => {
    const {centre} = await setUp();
    const sender = smppSender({url: centre.url.replace('amps:', 'other:'), senderId: 'Amps'});
    await expect(sender.send(AMA, 'hello')).rejects.toThrow('bind_transmitter: ESME_RINVPASWD');
    await until(() => expect(centre.sessions.size).toBe(0));
  });

  it('names a refused text, and keeps the link', async () => {
    const {centre, sender} = await setUp();
    centre.mood = 'throttle';
    await expect(sender.send(AMA, 'one')).rejects.toThrow('ESME_RTHROTTLED');
    centre.mood = 'accept';
    await sender.send(AMA, 'two');
    expect(centre.count('bind_transmitter')).toBe(1);
  });

  it('binds again after a dropped connection, without repeating the text', async () => {
    const {centre, sender} = await setUp();
    await sender.send(AMA, 'one');
    centre.mood = 'hang up';
    await expect(sender.send(AMA, 'lost')).rejects.toThrow();
    centre.mood = 'accept';
    await sender.send(AMA, 'two');

    expect(centre.count('bind_transmitter')).toBe(2);
    expect(centre.count('submit_sm')).toBe(3);
  });

  it('gives up on a silent centre', async () => {
    const {centre, sender} = await setUp({timeoutMs: 50});
    centre.mood = 'silent';
    await expect(sender.send(AMA, 'hello')).rejects.toThrow('did not answer');
  });

  it('keeps the link alive, and replaces it when the centre is gone', async () => {
    const {centre, sender} = await setUp({keepAliveMs: 10});
    await sender.send(AMA, 'one');
    await until(() => expect(centre.count('enquire_link')).toBeGreaterThan(1));
    expect(centre.count('bind_transmitter')).toBe(1);

    for (const session of centre.sessions) session.send(new smpp.PDU('unbind'));
    await until(() => expect(centre.count('unbind_resp')).toBe(1));
    await sender.send(AMA, 'two');
    expect(centre.count('bind_transmitter')).toBe(2);
  });

  it("answers the centre's keep-alive, and unbinds when closed", async () => {
    const {centre, sender} = await setUp();
    await sender.send(AMA, 'one');
    for (const session of centre.sessions) session.send(new smpp.PDU('enquire_link'));
    await until(() => expect(centre.count('enquire_link_resp')).toBe(1));

    await sender.close();
    expect(centre.count('unbind')).toBe(1);
  });
});
