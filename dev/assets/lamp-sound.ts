const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 1.1;
const WAV_HEADER_BYTES = 44;

/** Decaying sine waves: the two clicks of a pull chain, then a chime on an open fifth. */
const PARTIALS = [
  { startSeconds: 0, frequency: 2300, amplitude: 0.3, decaySeconds: 0.004 },
  { startSeconds: 0, frequency: 3700, amplitude: 0.2, decaySeconds: 0.003 },
  { startSeconds: 0.085, frequency: 1500, amplitude: 0.4, decaySeconds: 0.006 },
  { startSeconds: 0.085, frequency: 310, amplitude: 0.25, decaySeconds: 0.015 },
  { startSeconds: 0.16, frequency: 587.33, amplitude: 0.2, decaySeconds: 0.22 },
  { startSeconds: 0.24, frequency: 880, amplitude: 0.16, decaySeconds: 0.24 },
  { startSeconds: 0.24, frequency: 1760, amplitude: 0.03, decaySeconds: 0.12 },
];

function computePartial(partial: (typeof PARTIALS)[number], seconds: number): number {
  const elapsed = seconds - partial.startSeconds;
  if (elapsed < 0) return 0;
  const attack = Math.min(1, elapsed / (partial.decaySeconds / 10));
  const decay = Math.exp(-elapsed / partial.decaySeconds);
  return partial.amplitude * attack * decay * Math.sin(2 * Math.PI * partial.frequency * elapsed);
}

/** Encodes samples between -1 and 1 as a 16-bit mono PCM file. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * 2;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes per second
  file.writeUInt16LE(2, 32); // bytes per sample
  file.writeUInt16LE(16, 34); // bits per sample
  file.write("data", 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32_767), WAV_HEADER_BYTES + index * 2)
  );
  return file;
}

export function synthesizeLampSound(): Buffer {
  const samples = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fadeOut = Math.min(1, (DURATION_SECONDS - seconds) / 0.2);
    return fadeOut * PARTIALS.reduce((sum, partial) => sum + computePartial(partial, seconds), 0);
  });
  return encodeWav(samples);
}
