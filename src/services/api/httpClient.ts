import axios, { type AxiosError } from 'axios';
import { toApiError } from './ApiError';
import { setServerReachable } from './connectivity';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  /** Called when the server answers 401 to the current token. */
  onUnauthorized: (message: string) => void;
}

/** Points the generated operations at `apiUrl` and makes them reject with `ApiError`. */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): void {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.request.use((request) => {
    const token = getToken();
    if (token && !request.headers.has('Authorization'))
      request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });

  instance.interceptors.response.use(
    (response) => {
      setServerReachable(true);
      return response;
    },
    (axiosError: AxiosError) => {
      if (axios.isCancel(axiosError)) throw axiosError;
      const error = toApiError(axiosError);
      const { config } = axiosError as AxiosError;
      setServerReachable(!error.isUnreachable);
      // A late answer to an earlier session's request must not end the current session.
      if (error.status === 401 && config?.headers.Authorization === `Bearer ${getToken()}`) {
        onUnauthorized(error.message);
      }
      throw error;
    },
  );

  client.setConfig({ axios: instance, baseURL: apiUrl });
}
