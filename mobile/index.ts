// First, because it installs the `location` polyfill that expo-router reads.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDeviceServices } from '@/adapters/createDeviceServices';
import { createAppRoot } from '@/createAppRoot';

registerRootComponent(createAppRoot(createDeviceServices()));
