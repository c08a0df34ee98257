import { ENDPOINT_NAMES, endpoints } from "@iom/core/contract/api";
import {
  isLinkAccess,
  isWrite,
  listPathParameters,
  listRequiredPermissions,
  PATH_PARAMETER_PATTERN,
  type Access,
  type Endpoint,
} from "@iom/core/contract/endpoint";
import { Download } from "@iom/core/contract/files";
import { ATTEMPT_HEADER, IDEMPOTENCY_HEADER } from "@iom/core/contract/transport";
import { ERROR_STATUS, FIELD_ERROR_CODES } from "@iom/core/errors";
import { z } from "zod";

const Params = z.record(z.string(), z.union([z.string(), z.number()]));

const ErrorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS)),
  params: z.record(z.string(), z.union([z.string(), z.number(), z.array(Params)])),
  fields: z.record(
    z.string(),
    z.object({ code: z.enum(FIELD_ERROR_CODES), params: Params.optional() }),
  ),
});

const BINARY_CONTENT = { "application/octet-stream": {} };

const WRITE_PARAMETERS = [
  {
    name: IDEMPOTENCY_HEADER,
    in: "header",
    required: true,
    schema: { type: "string", format: "uuid" },
  },
  { name: ATTEMPT_HEADER, in: "header", schema: { type: "integer" } },
];

function toJsonSchema(schema: z.ZodType, io: "input" | "output"): object {
  return z.toJSONSchema(schema, { io, unrepresentable: "any" });
}

function toJsonContent(schema: object): object {
  return { "application/json": { schema } };
}

function describeRequest(endpoint: Endpoint): { parameters: object[]; requestBody?: object } {
  const { bytes, ...shape } = endpoint.input.shape;
  const pathNames = listPathParameters(endpoint.path);
  const hasJsonBody = endpoint.method !== "GET" && !bytes;

  const parameters: object[] = isWrite(endpoint) ? [...WRITE_PARAMETERS] : [];
  const bodyShape: Record<string, z.ZodType> = {};
  for (const [name, field] of Object.entries<z.ZodType>(shape)) {
    const isInPath = pathNames.includes(name);
    if (hasJsonBody && !isInPath) {
      bodyShape[name] = field;
      continue;
    }
    parameters.push({
      name,
      in: isInPath ? "path" : "query",
      required: !field.safeParse(undefined).success,
      schema: toJsonSchema(field, "input"),
    });
  }

  if (bytes) return { parameters, requestBody: { content: BINARY_CONTENT } };
  if (Object.keys(bodyShape).length === 0) return { parameters };
  const content = toJsonContent(toJsonSchema(z.object(bodyShape), "input"));
  return { parameters, requestBody: { content } };
}

function describeAccess(access: Access): object {
  if (isLinkAccess(access)) {
    return {
      security: [],
      description: `Needs the token of a link: ${access.linkKinds.join(", ")}.`,
    };
  }
  return { security: access === "public" ? [] : [{ session: listRequiredPermissions(access) }] };
}

function describeOperation(name: string, endpoint: Endpoint): object {
  const { summary, access, output } = endpoint;
  const content =
    output === Download ? BINARY_CONTENT : toJsonContent(toJsonSchema(output, "output"));
  return {
    operationId: name,
    summary,
    ...describeAccess(access),
    ...describeRequest(endpoint),
    responses: {
      200: { description: "Success", content },
      default: { $ref: "#/components/responses/Error" },
    },
  };
}

export function buildOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of ENDPOINT_NAMES) {
    const endpoint: Endpoint = endpoints[name];
    const operations = (paths[endpoint.path.replace(PATH_PARAMETER_PATTERN, "{$1}")] ??= {});
    operations[endpoint.method.toLowerCase()] = describeOperation(name, endpoint);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Import Order Management", version: "1" },
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: {
        Error: { description: "Error", content: toJsonContent(toJsonSchema(ErrorBody, "output")) },
      },
    },
  };
}
