import mapValues from 'lodash/mapValues';

import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';

import { bilingual } from './bilingual';
import { percent } from './percent';

/** Why a save was refused. */
export const refusals = bilingual(
  {
    outline: {
      tooFewCorners: 'A stand needs at least 3 corners.',
      tooManyCorners: 'The outline has more than 10,000 corners.',
      notClosed: 'The outline is not closed.',
      selfIntersection: 'The outline crosses or touches itself.',
      holeOutside: 'A hole lies outside the stand or inside another hole.',
      tooSmall: 'The outline covers less than 1 m².',
      tooWide: 'The outline is more than 50 km across.',
      tooIntricate:
        'The outline is too intricate to check against its neighbours. Use fewer corners.',
      outsideSweden: 'The outline is not within Sweden.',
    },
    overlap: (number: string, area: string, limit: string) =>
      `It overlaps stand ${number} by ${area}. The limit is ${limit}.`,
    overlaps: (count: number, numbers: string, area: string) =>
      `It overlaps ${count} stands (${numbers}) by ${area} in all.`,
    outsideSweden: 'The position is not within Sweden.',
    removed: 'You have deleted this since you began, so it cannot be saved.',
    noAction: '“No action” cannot be combined with another treatment on the same stand.',
    noActionFollowed: '“No action” cannot have follow-ups.',
    recordedTwice: 'This work is already recorded as carried out.',
    shareTotal: (total: number) =>
      `The stand’s treatments would cover ${percent.en(total)} of it. The limit is 100%.`,
    parentMissing: 'The stand or marker that it belongs to has been deleted.',
    childrenRemain: 'Something has been added to it that you have not seen.',
    otherRule: 'It breaks a rule on the server.',
    readOnly: 'This plan is no longer assigned to you, so it cannot be changed.',
    invalid: (why: string) => `This cannot be saved. ${why}`,
    badValues: (fields: string) => `The value of ${fields} is not allowed.`,
    quoted: (message: string) => `Technical message: “${message}”.`,
    status: (code: string) => `Error code ${code}.`,
    kinds: {
      blocked: 'It builds on a change that did not go through.',
      idTaken: 'Its id already belongs to something else.',
      twoPlans: 'One change cannot touch two plans.',
      unknownFields: 'It holds more than the server can keep of fields that it does not know.',
      notAssigned: 'The plan is not assigned to you.',
    },
    fixed: mapValues(FIXED_MESSAGES, (message) => `${message}.`),
    writeFailed: (problem: string) =>
      `The device could not store this (${problem}). Free some space and try again.`,
  },
  {
    outline: {
      tooFewCorners: 'En avdelning behöver minst 3 brytpunkter.',
      tooManyCorners: 'Gränsen har fler än 10 000 brytpunkter.',
      notClosed: 'Gränsen är inte sluten.',
      selfIntersection: 'Gränsen korsar eller nuddar sig själv.',
      holeOutside: 'Ett hål ligger utanför avdelningen eller i ett annat hål.',
      tooSmall: 'Ytan är mindre än 1 m².',
      tooWide: 'Ytan är mer än 50 km lång eller bred.',
      tooIntricate:
        'Gränsen är för krokig för att kontrolleras mot grannarna. Använd färre brytpunkter.',
      outsideSweden: 'Ytan ligger inte inom Sverige.',
    },
    overlap: (number, area, limit) =>
      `Den överlappar avdelning ${number} med ${area}. Högst ${limit} tillåts.`,
    overlaps: (count, numbers, area) =>
      `Den överlappar ${count} avdelningar (${numbers}) med sammanlagt ${area}.`,
    outsideSweden: 'Positionen ligger inte inom Sverige.',
    removed: 'Du har tagit bort det här sedan du började, så det kan inte sparas.',
    noAction: '”Ingen åtgärd” kan inte kombineras med en annan åtgärd i samma avdelning.',
    noActionFollowed: '”Ingen åtgärd” kan inte ha följdåtgärder.',
    recordedTwice: 'Åtgärden är redan registrerad som utförd.',
    shareTotal: (total) =>
      `Avdelningens åtgärder skulle täcka ${percent.sv(total)} av den. Högst 100 % tillåts.`,
    parentMissing: 'Avdelningen eller markeringen som det hör till har tagits bort.',
    childrenRemain: 'Något som du inte har sett har lagts till där.',
    otherRule: 'Det bryter mot en regel på servern.',
    readOnly: 'Planen är inte längre tilldelad dig och kan inte ändras.',
    invalid: (why) => `Det här går inte att spara. ${why}`,
    badValues: (fields) => `Otillåtet värde för ${fields}.`,
    quoted: (message) => `Tekniskt meddelande: ”${message}”.`,
    status: (code) => `Felkod ${code}.`,
    kinds: {
      blocked: 'Det bygger på en ändring som inte gick igenom.',
      idTaken: 'Dess id hör redan till något annat.',
      twoPlans: 'En ändring kan inte gälla två planer.',
      unknownFields: 'Det innehåller fler okända uppgifter än servern kan spara.',
      notAssigned: 'Planen är inte tilldelad dig.',
    },
    fixed: {
      diskFull: 'Serverns disk är full.',
      diskFails: 'Serverns disk går inte att läsa eller skriva. Den kan vara full.',
      readOnly: 'Serverns databas är skrivskyddad.',
      damaged: 'Serverns databas är skadad.',
      busy: 'Serverns databas är låst av ett annat program.',
      unreachable: 'Serverns databas går inte att nå.',
      internal: 'Ett fel uppstod på servern.',
      tooLarge: 'Ändringen är för stor för att skickas.',
    },
    writeFailed: (problem) =>
      `Enheten kunde inte spara (${problem}). Frigör utrymme och försök igen.`,
  },
);
