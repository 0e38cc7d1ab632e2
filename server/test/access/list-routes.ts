import { RequestMethod, type INestApplication } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants.js';
import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import { ACCESS_RULE, type AccessRule } from '../../src/common/route.decorators.js';

export interface Route {
  name: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  rule: AccessRule | undefined;
}

function listPaths(target: object): string[] {
  return [Reflect.getMetadata(PATH_METADATA, target)].flat();
}

function describeHandler(controller: object, name: string, handler: object): Route[] {
  const method = RequestMethod[Reflect.getMetadata(METHOD_METADATA, handler)]!.toLowerCase();
  return listPaths(controller).flatMap((prefix) =>
    listPaths(handler).map((suffix) => ({
      name,
      method: method as Route['method'],
      path: `/${`${prefix}/${suffix}`.split('/').filter(Boolean).join('/')}`,
      rule: Reflect.getMetadata(ACCESS_RULE, handler),
    })),
  );
}

/** Reads the routes from the running application, so that a new route is tested without an entry. */
export function listRoutes(app: INestApplication): Route[] {
  return [...app.get(ModulesContainer).values()]
    .flatMap((module) => [...module.controllers.values()])
    .flatMap(({ instance }) =>
      new MetadataScanner()
        .getAllMethodNames(Object.getPrototypeOf(instance))
        .filter((name) => Reflect.hasMetadata(METHOD_METADATA, instance[name]))
        .flatMap((name) => describeHandler(instance.constructor, name, instance[name])),
    );
}
