import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type {MediaStore} from './types.ts';

export interface S3Options {
  bucket: string;
  region: string;
  /** For stores other than Amazon's. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({bucket, region, endpoint, ...credentials}: S3Options): MediaStore {
  const client = new S3Client({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Some other stores refuse the checksum headers that Amazon's SDK adds unasked.
    ...(endpoint && {
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    }),
    // The SDK would otherwise wait for ever on a store that has stopped answering.
    requestHandler: {connectionTimeout: 2000, socketTimeout: 4000},
    maxAttempts: 2,
  });
  const at = (key: string) => ({Bucket: bucket, Key: key});

  return {
    async put(key, bytes) {
      await client.send(new PutObjectCommand({...at(key), Body: bytes}));
    },
    async get(key) {
      try {
        const {Body} = await client.send(new GetObjectCommand(at(key)));
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async remove(key) {
      await client.send(new DeleteObjectCommand(at(key)));
    },
    async *keys(folder) {
      for await (const page of paginateListObjectsV2({client}, {Bucket: bucket, Prefix: folder})) {
        yield* (page.Contents ?? []).flatMap(object => object.Key ?? []);
      }
    },
    close: async () => client.destroy(),
  };
}
