DROP TABLE remote_keys, remote_devices;
