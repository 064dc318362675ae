DROP TABLE window_records, host_settings;
