import { ALL_FORMATS, BufferSource, Input } from "mediabunny";

/** Reads the container of a WAV or MP4 file. */
export async function inspectAudio(bytes: Uint8Array) {
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
  const decoderConfig = await (await input.getPrimaryAudioTrack())?.getDecoderConfig();
  if (!decoderConfig) throw new Error("The file has no audio track");
  const { codec, sampleRate, numberOfChannels } = decoderConfig;
  return { codec, sampleRate, numberOfChannels, durationSeconds: await input.computeDuration() };
}
