import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const [WIDTH, HEIGHT] = [640, 480];
const QR_SIDE = 360;

/** Writes a one-frame video of a QR, for Chromium to play as its camera. */
export async function writeQrVideo(path: string, text: string) {
  const { modules } = QRCode.create(text);
  const scale = Math.floor(QR_SIDE / modules.size);
  const [left, top] = [WIDTH, HEIGHT].map((side) => Math.floor((side - modules.size * scale) / 2));
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 0; y < modules.size * scale; y++)
    for (let x = 0; x < modules.size * scale; x++)
      if (modules.get(Math.floor(y / scale), Math.floor(x / scale)))
        luma[(top + y) * WIDTH + left + x] = 16;
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(path, Buffer.concat([header, luma, noColour]));
}
