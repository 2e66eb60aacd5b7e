// Synthesizes the two feedback sounds as 16-bit mono WAV files.
import { Buffer } from "node:buffer";
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 22_050;
const SECONDS = 0.45;
const HEADER_BYTES = 44;

type Note = readonly [hertz: number, startsAt: number, volume: number];

/** A soft mallet on a bar: a quick attack, a faint overtone and a short ring. */
function strike([hertz, startsAt, volume]: Note, time: number): number {
  const age = Math.max(0, time - startsAt);
  const phase = 2 * Math.PI * hertz * age;
  const envelope = Math.min(1, age / 0.005) * Math.exp(-14 * age);
  return volume * envelope * (Math.sin(phase) + 0.2 * Math.sin(2 * phase));
}

function wave(notes: readonly Note[]): Buffer {
  const samples = Math.round(SAMPLE_RATE * SECONDS);
  const file = Buffer.alloc(HEADER_BYTES + 2 * samples);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write("data", 36);
  file.writeUInt32LE(2 * samples, 40);
  for (let index = 0; index < samples; index++) {
    const level = notes.reduce((sum, note) => sum + strike(note, index / SAMPLE_RATE), 0);
    file.writeInt16LE(Math.round(level * 0x7fff), HEADER_BYTES + 2 * index);
  }
  return file;
}

const RISING_FIFTH: Note[] = [
  [659.3, 0, 0.3],
  [987.8, 0.09, 0.32],
];
// Low and quiet: a wrong answer is information, not an alarm.
const FALLING_THIRD: Note[] = [
  [392, 0, 0.22],
  [329.6, 0.1, 0.22],
];

writeFileSync("src/assets/sounds/correct.wav", wave(RISING_FIFTH));
writeFileSync("src/assets/sounds/incorrect.wav", wave(FALLING_THIRD));
