import { memberClient } from './apiClients';

// A 1 MB image takes about 80 s at 100 kbit/s.
const UPLOAD_TIMEOUT_MS = 120_000;

type Upload = {
  method: 'POST' | 'PUT';
  url: string;
  /** From `files.createUploadPart`. */
  imagePart: Blob;
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
};

export async function uploadImage<Response>({
  method,
  url,
  imagePart,
  fields = {},
  onProgress,
}: Upload): Promise<Response> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  formData.append('image', imagePart);

  const response = await memberClient.request<Response>({
    method,
    url,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
  return response.data;
}
