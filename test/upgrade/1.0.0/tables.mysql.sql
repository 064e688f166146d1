CREATE TABLE `ai_requests` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('catchup','draft','pollOptions') COLLATE utf8mb4_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `ai_requests_user` (`userId`,`createdAt`),
  KEY `ai_requests_createdAt` (`createdAt`),
  CONSTRAINT `fk_AiRequest_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `avatars` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `jpeg` mediumblob NOT NULL,
  PRIMARY KEY (`id`),
  KEY `fk_Avatar_userId` (`userId`),
  CONSTRAINT `fk_Avatar_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `blocks` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `blockerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `blockedId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `subjectId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('named','alias','earlier') COLLATE utf8mb4_bin NOT NULL,
  `alias` varchar(40) COLLATE utf8mb4_bin DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `blocks_subject` (`blockerId`,`blockedId`,`subjectId`),
  KEY `fk_BlockRow_blockedId` (`blockedId`),
  CONSTRAINT `fk_BlockRow_blockedId` FOREIGN KEY (`blockedId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_BlockRow_blockerId` FOREIGN KEY (`blockerId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `call_lines` (
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `callId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sessionId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `connectionId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `dueAt` datetime(3) NOT NULL,
  PRIMARY KEY (`userId`),
  KEY `call_lines_dueAt` (`dueAt`),
  KEY `fk_CallLine_callId` (`callId`),
  CONSTRAINT `fk_CallLine_callId` FOREIGN KEY (`callId`) REFERENCES `calls` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `calls` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `callerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `calleeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `media` enum('audio','video') COLLATE utf8mb4_bin NOT NULL,
  `state` enum('ringing','connected','ended','missed','declined','busy','failed') COLLATE utf8mb4_bin NOT NULL,
  `startedAt` datetime(3) NOT NULL,
  `answeredAt` datetime(3) DEFAULT NULL,
  `endedAt` datetime(3) DEFAULT NULL,
  `purgeAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `calls_purgeAt` (`purgeAt`),
  KEY `fk_Call_conversationId` (`conversationId`),
  CONSTRAINT `fk_Call_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `contacts` (
  `ownerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `contactUserId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `addedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`ownerId`,`contactUserId`),
  KEY `fk_Contact_contactUserId` (`contactUserId`),
  CONSTRAINT `fk_Contact_contactUserId` FOREIGN KEY (`contactUserId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Contact_ownerId` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `conversations` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('direct','group','pulse','meet') COLLATE utf8mb4_bin NOT NULL,
  `title` varchar(60) COLLATE utf8mb4_bin DEFAULT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `lastSeq` int NOT NULL,
  `rev` int NOT NULL,
  `epoch` int NOT NULL,
  `rosterStamp` int NOT NULL,
  `participantCount` int NOT NULL,
  `activityCount` int NOT NULL,
  `expiresAt` datetime(3) DEFAULT NULL,
  `lastActivityAt` datetime(3) DEFAULT NULL,
  `endedAt` datetime(3) DEFAULT NULL,
  `fadeCheckAt` datetime(3) DEFAULT NULL,
  `purgeAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `conversations_fadeCheckAt` (`fadeCheckAt`),
  KEY `conversations_purgeAt` (`purgeAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_cards` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `alias` varchar(40) COLLATE utf8mb4_bin DEFAULT NULL,
  `details` text COLLATE utf8mb4_bin NOT NULL,
  `minutes` smallint NOT NULL,
  `cell` int unsigned NOT NULL,
  `listed` tinyint NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  `intentBits` tinyint NOT NULL,
  `interestBits` int NOT NULL,
  `languageBits` bigint NOT NULL,
  `shuffle` int NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `meet_cards_userId` (`userId`),
  KEY `meet_cards_expiresAt` (`expiresAt`),
  KEY `meet_cards_ranking` (`cell`,`listed`,`intentBits`,`expiresAt`,`interestBits`,`languageBits`,`shuffle`),
  CONSTRAINT `fk_CardRow_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_members` (
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `wavesOn` tinyint NOT NULL,
  PRIMARY KEY (`userId`),
  CONSTRAINT `fk_MeetMember_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_passes` (
  `passerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `passedId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `knownAs` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `endsAt` datetime(3) NOT NULL,
  PRIMARY KEY (`passerId`,`passedId`),
  KEY `meet_passes_endsAt` (`endsAt`),
  KEY `fk_Pass_passedId` (`passedId`),
  CONSTRAINT `fk_Pass_passedId` FOREIGN KEY (`passedId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Pass_passerId` FOREIGN KEY (`passerId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_sides` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `face` text COLLATE utf8mb4_bin NOT NULL,
  `plan` text COLLATE utf8mb4_bin,
  `agreed` tinyint NOT NULL,
  `directId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`conversationId`,`userId`),
  KEY `fk_Side_userId` (`userId`),
  CONSTRAINT `fk_Side_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Side_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_veils` (
  `viewerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `cardId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`viewerId`,`cardId`),
  KEY `fk_Veil_cardId` (`cardId`),
  CONSTRAINT `fk_Veil_cardId` FOREIGN KEY (`cardId`) REFERENCES `meet_cards` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_waves` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `senderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recipientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sender` text COLLATE utf8mb4_bin NOT NULL,
  `recipient` text COLLATE utf8mb4_bin NOT NULL,
  `pulseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `opener` varchar(16) COLLATE utf8mb4_bin NOT NULL,
  `state` enum('shown','unshown','barred','withdrawn','accepted') COLLATE utf8mb4_bin NOT NULL,
  `lapsesAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `meet_waves_lapsesAt` (`lapsesAt`),
  KEY `fk_WaveRow_senderId` (`senderId`),
  KEY `fk_WaveRow_recipientId` (`recipientId`),
  KEY `fk_WaveRow_pulseId` (`pulseId`),
  CONSTRAINT `fk_WaveRow_pulseId` FOREIGN KEY (`pulseId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_WaveRow_recipientId` FOREIGN KEY (`recipientId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_WaveRow_senderId` FOREIGN KEY (`senderId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `messages` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `seq` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `rev` int NOT NULL,
  `senderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `personId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` enum('text','poll','call','system') COLLATE utf8mb4_bin NOT NULL,
  `text` text COLLATE utf8mb4_bin,
  `details` text COLLATE utf8mb4_bin,
  `replyToSeq` int DEFAULT NULL,
  `silent` tinyint NOT NULL,
  `hasReactions` tinyint NOT NULL,
  `deleted` enum('withdrawn','removed') COLLATE utf8mb4_bin DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`conversationId`,`seq`),
  UNIQUE KEY `messages_clientId` (`senderId`,`clientId`),
  KEY `messages_rev` (`conversationId`,`rev`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `migrations` (
  `id` int NOT NULL AUTO_INCREMENT,
  `timestamp` bigint NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=10 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `moderation_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `action` text COLLATE utf8mb4_bin NOT NULL,
  `dueAt` datetime(3) DEFAULT NULL,
  `refusal` varchar(200) COLLATE utf8mb4_bin DEFAULT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `name_words` (
  `word` varchar(24) COLLATE utf8mb4_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `allWords` varchar(1000) COLLATE utf8mb4_bin NOT NULL,
  `wordCount` tinyint NOT NULL DEFAULT '2',
  PRIMARY KEY (`wordCount`,`word`,`userId`),
  KEY `fk_NameWord_userId` (`userId`),
  CONSTRAINT `fk_NameWord_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) /*!50100 TABLESPACE `innodb_system` */ ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `participants` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `personId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `role` enum('admin','member') COLLATE utf8mb4_bin NOT NULL,
  `joinedAt` datetime(3) NOT NULL,
  `leftAt` datetime(3) DEFAULT NULL,
  `removed` tinyint NOT NULL,
  `listed` tinyint NOT NULL,
  `muted` tinyint NOT NULL,
  `afterSeq` int NOT NULL,
  `lastReadSeq` int NOT NULL,
  `ownEpoch` int NOT NULL,
  PRIMARY KEY (`conversationId`,`userId`),
  KEY `participants_personId` (`conversationId`,`personId`),
  KEY `fk_ParticipantRow_userId` (`userId`),
  CONSTRAINT `fk_ParticipantRow_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_ParticipantRow_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `personas` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('named','alias','earlier') COLLATE utf8mb4_bin NOT NULL,
  `alias` varchar(40) COLLATE utf8mb4_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `fk_Persona_conversationId` (`conversationId`),
  KEY `fk_Persona_userId` (`userId`),
  CONSTRAINT `fk_Persona_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Persona_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `polls` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `seq` int NOT NULL,
  `state` enum('open','closed') COLLATE utf8mb4_bin NOT NULL,
  `closesAt` datetime(3) DEFAULT NULL,
  `version` int NOT NULL,
  `counts` text COLLATE utf8mb4_bin NOT NULL,
  `voterCount` int NOT NULL,
  `resultSeq` int DEFAULT NULL,
  `runoffId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `polls_message` (`conversationId`,`seq`),
  KEY `polls_deadline` (`state`,`closesAt`),
  CONSTRAINT `fk_PollRow_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `pulses` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `creatorId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `description` varchar(280) COLLATE utf8mb4_bin DEFAULT NULL,
  `lat` decimal(6,4) NOT NULL,
  `lng` decimal(7,4) NOT NULL,
  `radiusM` smallint NOT NULL,
  `lifetimeH` tinyint NOT NULL,
  `cell` int NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `pulses_clientId` (`creatorId`,`clientId`),
  KEY `pulses_cell` (`cell`),
  CONSTRAINT `fk_PulseRow_creatorId` FOREIGN KEY (`creatorId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_PulseRow_id` FOREIGN KEY (`id`) REFERENCES `conversations` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `quotas` (
  `name` char(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `subject` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uses` text COLLATE utf8mb4_bin NOT NULL,
  `emptyAt` datetime(3) NOT NULL,
  PRIMARY KEY (`name`,`subject`),
  KEY `quotas_emptyAt` (`emptyAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `reactions` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `seq` int NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `emoji` varchar(8) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`conversationId`,`seq`,`userId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `reports` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `reporterId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `accusedId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `target` text COLLATE utf8mb4_bin NOT NULL,
  `reason` enum('spam','harassment','hate','sexual','danger','underage','other') COLLATE utf8mb4_bin NOT NULL,
  `note` varchar(500) COLLATE utf8mb4_bin NOT NULL,
  `evidence` mediumtext COLLATE utf8mb4_bin NOT NULL,
  `photo` mediumblob,
  `dismissed` tinyint NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `deleteAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `reports_deleteAt` (`deleteAt`),
  KEY `reports_accusedId` (`accusedId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `sessions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `sessions_tokenHash` (`tokenHash`),
  KEY `fk_Session_userId` (`userId`),
  CONSTRAINT `fk_Session_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `sign_ins` (
  `phoneKey` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `sentAt` datetime(3) DEFAULT NULL,
  `wrongTries` int NOT NULL,
  `lockedUntil` datetime(3) DEFAULT NULL,
  `forgetAt` datetime(3) NOT NULL,
  PRIMARY KEY (`phoneKey`),
  KEY `sign_ins_forgetAt` (`forgetAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `suspensions` (
  `phoneKey` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`phoneKey`),
  KEY `fk_Suspension_userId` (`userId`),
  CONSTRAINT `fk_Suspension_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `users` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `phone` char(20) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `phoneHash` char(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `displayName` varchar(40) COLLATE utf8mb4_bin DEFAULT NULL,
  `avatarId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `pulseAlias` varchar(40) COLLATE utf8mb4_bin NOT NULL,
  `pulseVisibility` enum('named','alias') COLLATE utf8mb4_bin NOT NULL,
  `messagePolicy` enum('everyone','contacts') COLLATE utf8mb4_bin NOT NULL,
  `locationSharing` tinyint NOT NULL,
  `aiEnabled` tinyint NOT NULL,
  `aiDrafts` tinyint NOT NULL,
  `aiCatchUp` tinyint NOT NULL,
  `aiPollOptions` tinyint NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `deletedAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `users_phoneHash` (`phoneHash`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `votes` (
  `pollId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `personId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `choice` smallint NOT NULL,
  `votedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`pollId`,`userId`),
  KEY `votes_personId` (`pollId`,`personId`),
  CONSTRAINT `fk_VoteRow_pollId` FOREIGN KEY (`pollId`) REFERENCES `polls` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
