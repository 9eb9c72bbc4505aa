import { createCipheriv, createHash } from 'node:crypto';

/** Repeatable random values, taken from an AES keystream. */
export class SeededRandom {
  private readonly cipher;

  constructor(seed: string) {
    const key = createHash('sha256').update(seed).digest();
    this.cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  /** Both ends are included. */
  generateInteger(min: number, max: number): number {
    return min + (this.generateBytes(4).readUInt32BE() % (max - min + 1));
  }

  generateUuid(): string {
    const digits = this.generateBytes(16).toString('hex');
    return digits.replace(/(.{8})(.{4}).(.{3})(.{4})/, '$1-$2-4$3-$4-');
  }

  pickValue<Value>(values: readonly Value[]): Value {
    return values[this.generateInteger(0, values.length - 1)] as Value;
  }

  private generateBytes(byteCount: number): Buffer {
    return this.cipher.update(Buffer.alloc(byteCount));
  }
}
